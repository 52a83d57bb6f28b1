export const entryScreens = <></>;
