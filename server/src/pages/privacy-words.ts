import type {Section} from './page';

/** The privacy notice and the contact page in one language. A change to what is kept or sent changes them too. */
export type PrivacyWords = (names: {
  operator: string;
  programme: string;
  reviewService: string;
}) => {
  title: string;
  lead: string;
  sections: Section[];
  contact: {title: string; lead: string};
};
