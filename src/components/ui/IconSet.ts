import createIconSet from '@expo/vector-icons/createIconSet';
import glyphMap from '../../../assets/icons/glyphMap.json';
import iconFont from '../../../assets/icons/icons.ttf';

/** A subset of Material Design Icons. To add an icon, use its name and run `npm run icons`. */
export const IconSet = createIconSet(glyphMap, 'sightglass-icons', iconFont);
