export interface TranscriptionOrder {
  projectIds: string[];
  language: string;
}

export type Route =
  | { name: 'Projects' }
  | { name: 'Selection' }
  | { name: 'Checkout'; order: TranscriptionOrder }
  | { name: 'Transcript'; projectId: string };

export interface ScreenProps {
  navigate(route: Route): void;
}
