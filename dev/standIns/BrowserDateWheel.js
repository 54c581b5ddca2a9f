import {toDateString, toLocalDate} from '~domain/dates';
import {FONT_FAMILIES} from '~theme/typography';

/** The browser's date input, in place of the iOS wheel. */
export const BrowserDateWheel = ({value, maximumDate, textColor, themeVariant, onChange}) => {
  const style = {
    margin: 24,
    padding: 12,
    border: '1px solid',
    borderRadius: 10,
    background: 'none',
    color: textColor,
    colorScheme: themeVariant,
    font: `20px ${FONT_FAMILIES.medium}`,
  };
  return (
    <input
      type="date"
      dir="ltr"
      style={style}
      defaultValue={toDateString(value)}
      max={toDateString(maximumDate)}
      onChange={({target}) => target.value && onChange(toLocalDate(target.value))}
    />
  );
};
