import { Image } from 'react-native';
import logo from '../../../assets/logo.png';
import { Row } from './Layout';
import { Text } from './Text';

export function Logo({ size }: { size: number }) {
  return (
    <Row gap="md">
      <Image aria-hidden source={logo} style={{ width: size, height: size }} />
      <Text variant={size > 40 ? 'hero' : 'heading'}>Drumbun</Text>
    </Row>
  );
}
