export const sharingScreens = <></>;
