import { Redirect } from 'expo-router';
import { homeOf } from '../../src/navigation/sections';
import { useUser } from '../../src/store/session';

export default function Home() {
  return <Redirect href={homeOf(useUser().role)} />;
}
