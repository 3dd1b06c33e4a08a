export const PROFILE = {
  title: 'Your profile',
  intro: 'The estimate needs these. They stay on this phone.',
  editNote: 'Changes apply to tonight at once. Past nights keep the profile that they ended with.',
  weight: 'Body weight',
  sex: 'Sex for the formula',
  sexWhy: 'The formula uses it for the share of the body that is water.',
  sexes: { female: 'Female', male: 'Male' },
  standardDrink: 'Standard drink',
  standardDrinkWhy: 'The signal tests one drink of this much alcohol.',
  standardDrinkGrams: 'Or another size',
  standardSizes: [
    { grams: 8, where: 'UK' },
    { grams: 10, where: 'Australia' },
    { grams: 14, where: 'US' },
  ],
};
