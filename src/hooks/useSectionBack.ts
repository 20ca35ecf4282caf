import {useNavigation, useNavigationState, useRoute} from '@react-navigation/native';

/** Returns the `onBack` of a section that a link in another screen has opened; undefined if the rail opened it. */
export function useSectionBack(): (() => void) | undefined {
  const navigation = useNavigation();
  const {key} = useRoute();
  const isLinked = useNavigationState(state => state.routes.findIndex(route => route.key === key) > 1);
  return isLinked ? navigation.goBack : undefined;
}
