export const guideScreens = <></>;
