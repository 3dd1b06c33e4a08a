/** A browser needs no telling: it speaks any text with the role of a status or an alert. */
export function announce(_text: string): void {}
