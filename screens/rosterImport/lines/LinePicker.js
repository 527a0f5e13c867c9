import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View, useWindowDimensions } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { isBlankLine } from '../../../domain/rosterDraftLines';
import { TOUCH_TARGET, colors, radius, spacing } from '../../../styles/theme';
import { getLineTitle } from '../wording';

const CHARACTER_WIDTH = 10;
const MAX_CHIP_WIDTH = 160;

/** A virtualised row of line numbers. Every chip has one width, so any can be scrolled to. */
export function LinePicker({ lines, selectedIndex, onSelect }) {
  const listRef = useRef(null);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const textWidth = Math.max(...lines.map((line) => line.label.length)) * CHARACTER_WIDTH;
  const width = Math.min(
    Math.max(TOUCH_TARGET, textWidth * fontScale + spacing.lg),
    MAX_CHIP_WIDTH,
  );
  const stride = width + spacing.sm;
  const centredOffset = Math.max(
    0,
    spacing.lg + selectedIndex * stride - (windowWidth - width) / 2,
  );

  const scrollToSelection = () => listRef.current?.scrollToOffset({ offset: centredOffset });
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: centredOffset });
  }, [centredOffset]);

  if (lines.length === 1) return null;
  return (
    <FlatList
      ref={listRef}
      horizontal
      role="radiogroup"
      data={lines}
      extraData={selectedIndex}
      keyExtractor={(_, index) => String(index)}
      getItemLayout={(_, index) => ({ index, length: stride, offset: spacing.lg + stride * index })}
      onLayout={scrollToSelection}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <LineChip
          line={item}
          width={width}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      )}
    />
  );
}

function LineChip({ line, width, isSelected, onPress }) {
  const needsReview = line.days.some((day) => day?.review);
  const isBlank = isBlankLine(line);
  const notes = [needsReview && 'needs checking', isBlank && 'not entered'].filter(Boolean);
  const textColor = isBlank ? 'secondary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[getLineTitle(line), ...notes].join(', ')}
      onPress={onPress}
      style={[styles.chip, { width }, isBlank && styles.blank, isSelected && styles.selected]}
    >
      <AppText variant="strong" numberOfLines={1} color={isSelected ? 'onAccent' : textColor}>
        {line.label}
      </AppText>
      {needsReview && (
        <View style={styles.badge}>
          <Icon name="alert-circle" size={16} color="warning" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { paddingLeft: spacing.lg, paddingRight: spacing.sm },
  chip: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  blank: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  badge: {
    position: 'absolute',
    top: 0,
    right: -spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
});
