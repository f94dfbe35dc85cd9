import { WebView } from 'react-native-webview';

export const WebPage = ({ url }: { url: string }) => (
  <WebView source={{ uri: url }} incognito startInLoadingState />
);
