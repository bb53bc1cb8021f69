export const NO_COVERAGE = {
  drawing: 'map',
  title: 'Coverage coming soon',
  message: "We're still putting neighborhoods on the map. Check back before Halloween.",
};
