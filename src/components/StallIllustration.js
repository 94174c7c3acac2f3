import { Image } from 'react-native';

const STALL_IMAGE = require('../../assets/images/stall.png');

export default function StallIllustration({ size = 164 }) {
  return <Image aria-hidden source={STALL_IMAGE} style={{ width: size, height: size }} />;
}
