import { Spinner } from '../components/ui/Spinner';
import { Page } from '../components/ui/Screen';

/** Stands in while the fonts, the session or a later screen are on their way. */
export const WaitingScreen = () => (
  <Page>
    <Spinner />
  </Page>
);
