export const DriverBackground = () => null;
