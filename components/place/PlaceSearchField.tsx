import { useState, type PropsWithChildren } from 'react';
import { ActivityIndicator, Keyboard, View } from 'react-native';

import { Column, Notice, Text, TextField } from '@/components/ui';
import { commonStrings } from '@/constants/strings/common';
import { placeStrings } from '@/constants/strings/explore';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useTheme } from '@/providers/ThemeProvider';
import { getErrorMessage } from '@/services/api/errors';
import type { PlaceResult } from '@/services/api/generated';
import { useSearchPlacesQuery } from '@/services/api/search';

import { PlaceRow } from './PlaceRow';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 200;

interface PlaceSearchFieldProps extends PropsWithChildren {
  label: string;
  onSelect: (place: PlaceResult) => void;
  autoFocus?: boolean;
  error?: string;
}

/** A text field with the matching places below it. `children` show while there is no query. */
export function PlaceSearchField({
  label,
  onSelect,
  autoFocus,
  error,
  children,
}: PlaceSearchFieldProps) {
  const { colors } = useTheme();
  const [text, setText] = useState('');
  const [isEditing, setIsEditing] = useState(false);
  const typedQuery = isEditing ? text.trim() : '';
  const query = useDebouncedValue(typedQuery);
  const hasQuery = typedQuery.length >= MIN_QUERY_LENGTH;
  const search = useSearchPlacesQuery({ query }, { skip: query.length < MIN_QUERY_LENGTH });
  const isSearching = hasQuery && (search.isFetching || query !== typedQuery);
  // The previous matches stay while the next ones load, so that the list does not flicker.
  const places = search.isUninitialized ? [] : (search.data?.items ?? []);

  function selectPlace(place: PlaceResult) {
    Keyboard.dismiss();
    setText(place.label);
    setIsEditing(false);
    onSelect(place);
  }

  function renderMatches() {
    if (search.isError && !isSearching) {
      return (
        <Notice
          tone="error"
          message={getErrorMessage(search.error)}
          action={{ label: commonStrings.retry, onPress: search.refetch }}
        />
      );
    }
    if (places.length === 0) {
      return (
        !isSearching && (
          <Notice
            tone="neutral"
            icon="map-search-outline"
            message={placeStrings.noMatches(query)}
          />
        )
      );
    }
    return (
      <View>
        {places.map((place) => (
          <PlaceRow
            key={place.id}
            icon="map-marker-outline"
            title={place.name}
            description={[place.region, place.country].filter(Boolean).join(', ')}
            onPress={() => selectPlace(place)}
          />
        ))}
        <Text variant="caption" color="textSecondary" align="right">
          {placeStrings.credit}
        </Text>
      </View>
    );
  }

  return (
    <Column>
      <TextField
        label={label}
        icon="magnify"
        value={text}
        error={error}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="words"
        textContentType="addressCity"
        enterKeyHint="search"
        right={
          isSearching && (
            <ActivityIndicator aria-label={commonStrings.loading} color={colors.accentIcon} />
          )
        }
        placeholder={placeStrings.placeholder}
        selectTextOnFocus={!isEditing && text !== ''}
        onChangeText={(nextText) => {
          setText(nextText);
          setIsEditing(true);
        }}
        onSubmitEditing={() =>
          hasQuery && !isSearching && search.isSuccess && places[0] && selectPlace(places[0])
        }
      />
      {hasQuery ? renderMatches() : children}
    </Column>
  );
}
