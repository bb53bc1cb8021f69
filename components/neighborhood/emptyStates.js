export const NO_COVERAGE = {
  drawing: 'map',
  title: 'Coverage coming soon',
  message: "We're still putting neighborhoods on the map. Check back soon.",
};

export const NO_MATCH = {
  icon: 'search',
  title: 'No neighborhood by that name',
  message: 'Try fewer letters, or look for it on the map.',
};
