import { useNavigation } from '@react-navigation/native';

import DiscButton from './DiscButton';

export default function BackDisc({ isFloating }) {
  const navigation = useNavigation();
  return <DiscButton icon="chevron-back" label="Back" isFloating={isFloating} onPress={() => navigation.goBack()} />;
}
