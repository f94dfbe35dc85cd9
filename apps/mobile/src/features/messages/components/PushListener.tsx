export const PushListener = () => null;
