import {useQuery} from '@tanstack/react-query';
import {useSync} from '../context/sync.context';

/** The names and addresses of the loyalty programme and the review service. */
export const usePartners = () => useQuery(useSync().queries.partners);
