// The words by which a direction is known to concern every player, or only one.
const anyWord = (words: string): RegExp => new RegExp(`(?:^|[^a-zà-ÿ])(?:${words})(?![a-zà-ÿ])`, 'i');

/** Words that set a tempo. */
export const TEMPO_NAME = anyWord(
  'grave|larg(?:o|hetto)|lent[oe]?|adagi(?:o|etto|ssimo)|andant(?:e|ino)|moderat[oe](?:ly)?|allegr(?:o|etto)|' +
    'vivace|vivo|prest(?:o|issimo)|tempo (?:i|1|primo|di|giusto)|mosso|maestoso|marcia|march|trio|' +
    'm[ei]nuett?o?|scherzo|langsam|lebhaft|schnell|mäßig|bewegt|modéré|vif|animé|slow(?:ly|er)?|fast(?:er)?',
);

/** Words that bend a tempo or hold the music up, which every player needs as well. */
export const TEMPO_CHANGE = anyWord(
  'rit(?:ard(?:ando)?|en(?:uto)?)?|rall(?:ent(?:ando)?)?|accel(?:erando)?|string(?:endo)?|allarg(?:ando)?|' +
    'stretto|rubato|tempo|animato|cédez|retenu|pressez|mouvement|mouvt|zeitma(?:ß|ss)|attacca|g\\. ?p|swing',
);

/** Words for one player, even when they are bold. */
export const PLAYER_WORD = anyWord(
  'sol[oi]|tutti|div(?:isi)?|unis(?:on)?|[aà]\\.? ?\\d|mutes?|muta|open|sord(?:ino)?|sourd(?:ine)?|pizz|arco|cue|play|to|\\d\\.?',
);
