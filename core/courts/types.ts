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
