export const nameScreens = <></>;
