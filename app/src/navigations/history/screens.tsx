export const historyScreens = <></>;
