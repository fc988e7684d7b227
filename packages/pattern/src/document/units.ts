export const CM_PER_INCH = 2.54;
export const METERS_PER_YARD = 0.9144;
