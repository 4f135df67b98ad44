// Looks like the search field, and opens the Search screen.
import { useNavigation } from '@react-navigation/native';
import { Icon } from '../../components/Icon';
import { SEARCH_BOX_STYLE } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MAX_CONTROL_FONT_SCALE } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';

export function SearchLauncher() {
  const navigation = useNavigation();
  const placeholder = useIsLargeText() ? 'Search the catalog' : 'Pins, sets, series, characters';
  return (
    <Touchable
      label="Search the catalog"
      onPress={() => navigation.navigate('Search')}
      {...SEARCH_BOX_STYLE}
      marginHorizontal="$lg"
      marginVertical="$sm"
    >
      <Icon name="search" color="$textSecondary" />
      <Text
        variant="large"
        secondary
        numberOfLines={1}
        flex={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {placeholder}
      </Text>
    </Touchable>
  );
}
