/** The library has no web build. Dates are typed there. */
export const DatePicker = null;
