import { useImport } from '../hooks/useImport';
import { ImportView } from './ImportView';

export const ImportScreen = () => <ImportView {...useImport()} />;
