export const routeErrorMessages = {
  no_route:
    'No road or path connects these two points. Try another way to travel, or a point nearby.',
  outside_covered_area: 'Waykeep has no roads or places for this area yet.',
  no_region: 'Waykeep’s map isn’t set up yet. Try again later.',
  routing_unavailable:
    'Routes are unavailable right now. Try again in a moment.',
};
