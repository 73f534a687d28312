import { CONTROL_HEIGHT, RADII } from '@/theme/metrics';
import { TEXT_VARIANTS } from '@/theme/typography';
import { createStylesHook } from '@/theme/usePalette';

/** The filled box that text and select fields share. */
export const useFieldStyles = createStylesHook(palette => ({
  field: { gap: 4 },
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.input,
    backgroundColor: palette.field,
  },
  focusedBox: { borderColor: palette.text },
  invalidBox: { borderColor: palette.nok, backgroundColor: palette.nokTint },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingLeft: 10,
    paddingRight: 2,
    paddingVertical: 8,
    fontFamily: TEXT_VARIANTS.control.fontFamily,
    fontSize: TEXT_VARIANTS.control.fontSize,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  value: { flex: 1, paddingHorizontal: 10, paddingVertical: 8 },
  suffix: { paddingRight: 10 },
}));
