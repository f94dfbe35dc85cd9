export { RootLayout as default } from '../src/navigation/RootLayout';
export { WaitingScreen as SuspenseFallback } from '../src/navigation/WaitingScreen';
