import * as v from 'valibot';

import { parsePhone, parseSecureLink, parseWebLink } from './contact.js';
import {
  exactly,
  idSchema,
  lineSchema,
  paragraphSchema,
  pointSchema,
  yesOrNoSchema,
} from './schemas.js';

/** A blank becomes null. Anything else has to make sense to `parse`. */
function optionalContact(parse, message) {
  return v.pipe(
    v.nullish(v.string(message), ''),
    v.maxLength(500, 'Please keep that to 500 characters.'),
    v.check((typed) => typed.trim() === '' || parse(typed) !== null, message),
    v.transform(parse),
  );
}

export const sponsorSchema = exactly({
  id: idSchema,
  name: lineSchema('name', 60),
  blurb: paragraphSchema('blurb', 200),
  logoUrl: optionalContact(parseSecureLink, 'A logo needs a link that starts with https://.'),
  phone: optionalContact(parsePhone, 'Please enter just the 10 digits, like (865) 555-0142.'),
  website: optionalContact(parseWebLink, 'Please enter a web address, like example.com.'),
  location: v.nullish(pointSchema, null),
  active: yesOrNoSchema,
});
