/** These announce a room and are no part of its name. */
export const ROOM_LABELS = ['room|rm|classroom|venue|location|loc no|number|num? :|#|-|=?'];

/** These are part of a room's name, as in "Main Hall" and "LT 3". */
export const PLACE_WORDS = new Set(
  (
    'hall block building bldg theatre theater auditorium audi aud studio library annex annexe ' +
    'wing floor centre center tower lt lh online zoom teams'
  ).split(' '),
);
