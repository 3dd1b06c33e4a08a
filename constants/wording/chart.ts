export const CHART = {
  max: (bac: string): string => `Max ${bac}`,
  peak: (bac: string): string => `Peak ${bac}`,
  highSide: (bac: string): string => `High side ${bac}`,
  reading: (bac: string, time: string): string => `${bac} at ${time}`,
  summary: (peak: string, time: string, highSide: string, max: string): string =>
    `Chart of the estimate. It peaks at ${peak} at ${time}, with a high side of ${highSide}. The maximum is ${max}.`,
  emptySummary: (max: string): string =>
    `Chart of the estimate, which stays at zero. The maximum is ${max}.`,
};
