/** The share of the effort by which a fleet's first plan is tidied. */
export const TIDIED_BY = 0.05;
/** The share by which it is squeezed into fewer vans or hours. The rest goes on lowering cost. */
export const SQUEEZED_BY = 0.45;
