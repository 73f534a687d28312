import { createContext, type RefObject } from 'react';
import { Keyboard, type ScrollView, type TextInput, type View } from 'react-native';

/** Leaves room for a card's title above a field, and for its error message below. */
const SCROLL_MARGIN = 56;

export interface RegisteredField {
  containerRef: RefObject<View | null>;
  /** Absent for an error message that stands alone. */
  inputRef?: RefObject<TextInput | null>;
  hasError: boolean;
}

interface FieldPosition {
  field: RegisteredField;
  left: number;
  top: number;
  bottom: number;
}

/** Knows the fields inside one scroll view, in order to move focus and scroll between them. */
export class FieldRegistry {
  readonly viewport = { top: 0, height: 0 };
  private readonly fields = new Set<RegisteredField>();

  constructor(
    private readonly scrollViewRef: RefObject<ScrollView | null>,
    private readonly contentRef: RefObject<View | null>,
  ) {}

  /** Returns the function that removes the field again. */
  registerField(field: RegisteredField): () => void {
    this.fields.add(field);
    return () => this.fields.delete(field);
  }

  /** Dismisses the keyboard after the last input. */
  async focusNextInput(currentInputRef: RefObject<TextInput | null>): Promise<void> {
    const positions = await this.measureFields(field => field.inputRef !== undefined);
    const currentIndex = positions.findIndex(({ field }) => field.inputRef === currentInputRef);
    const nextInput = positions[currentIndex + 1]?.field.inputRef?.current;
    if (nextInput) {
      nextInput.focus();
    } else {
      Keyboard.dismiss();
    }
  }

  async scrollToFirstError(): Promise<void> {
    const positions = await this.measureFields(field => field.hasError);
    if (positions.length > 0) {
      // A field and its message end at the same offset, so their order does not identify the field.
      this.scrollToOffset(Math.min(...positions.map(({ top }) => top)) - SCROLL_MARGIN);
    }
  }

  /** Scrolls only if the keyboard or the action bar covers the focused input. */
  async revealFocusedInput(): Promise<void> {
    const [position] = await this.measureFields(field => !!field.inputRef?.current?.isFocused());
    if (position) {
      // In a low viewport the margin is dropped first, then the label, and never the input.
      const spareHeight = this.viewport.height - (position.bottom - position.top);
      const margin = Math.min(Math.max(spareHeight, 0), SCROLL_MARGIN);
      const offset = position.bottom + margin - this.viewport.height;
      if (offset > this.viewport.top) {
        this.scrollToOffset(offset);
      }
    }
  }

  private scrollToOffset(offset: number): void {
    this.scrollViewRef.current?.scrollTo({ y: Math.max(offset, 0) });
  }

  /** In reading order, which differs from registration order once fields appear conditionally. */
  private async measureFields(
    isIncluded: (field: RegisteredField) => boolean,
  ): Promise<FieldPosition[]> {
    const fields = [...this.fields].filter(isIncluded);
    const positions = await Promise.all(fields.map(field => this.measureField(field)));
    return positions.sort(
      (first, second) => Math.round(first.bottom - second.bottom) || first.left - second.left,
    );
  }

  private measureField(field: RegisteredField): Promise<FieldPosition> {
    return new Promise(resolve => {
      if (this.contentRef.current) {
        field.containerRef.current?.measureLayout(
          this.contentRef.current,
          (left, top, _width, height) => resolve({ field, left, top, bottom: top + height }),
        );
      }
    });
  }
}

/** Null outside a `ScreenScrollView`, as in a sheet. */
export const FieldRegistryContext = createContext<FieldRegistry | null>(null);
