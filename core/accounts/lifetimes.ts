export const PHONE_CODE_MINUTES = 5;
export const RESET_LINK_MINUTES = 60;
