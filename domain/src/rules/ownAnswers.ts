/** Every answer of our server has this header. One without it comes from a gateway or a captive portal. */
export const OWN_ANSWER_HEADER = 'dental-api';
