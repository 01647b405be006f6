import { View } from 'react-native';

export class FakePdfViewer {
  View = ({ label, ...viewProps }) => <View aria-label={label} {...viewProps} />;
}
