/** The seven categories. `color` is the fixed palette from which a list takes its stored theme. */
export const CATEGORIES = {
  food: { label: 'Food', icon: 'restaurant', color: '#FF9800' },
  drink: { label: 'Drink', icon: 'wine', color: '#FF3DAD' },
  shop: { label: 'Shop', icon: 'bag-handle', color: '#A97BFF' },
  sight: { label: 'Sight', icon: 'camera', color: '#3DA9FF' },
  lodging: { label: 'Lodging', icon: 'bed', color: '#FFD700' },
  nature: { label: 'Nature', icon: 'leaf', color: '#2ECC71' },
  other: { label: 'Other', icon: 'location', color: '#00C2CB' },
};
