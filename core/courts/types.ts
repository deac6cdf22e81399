export interface Point {
  lat: number;
  lng: number;
}

export interface Court extends Point {
  id: string;
  name: string;
  addressText: string;
  indoor: boolean;
}

/** A court in a search around a point. */
export interface FoundCourt extends Court {
  distanceM?: number;
}
