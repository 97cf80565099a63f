import calibration from './calibration.json';

/**
 * How much lower a child's own face scores against a centroid of one or of two references than
 * against a centroid of three. A rival with so few references has its score raised by this.
 */
export const RIVAL_ALLOWANCE: { readonly 1: number; readonly 2: number } =
    calibration.rivalAllowance;
