export const TRAILHEAD = { lat: 45.452596, lon: 14.018189 };
export const SUMMIT = { lat: 45.458907, lon: 14.013851 };
