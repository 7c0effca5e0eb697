import { View } from 'react-native';
import Animated from 'react-native-reanimated';

// Reanimated's own Animated.View renders a View that NativeWind does not style in every build.
function StyledView(props) {
  return <View {...props} />;
}

export const AnimatedView = Animated.createAnimatedComponent(StyledView);
