export const LINK_PREFIX = 'porchglow://';

export const LINK_PATHS = {
  Neighborhood: 'neighborhood/:id',
  Event: 'event/:id',
};
