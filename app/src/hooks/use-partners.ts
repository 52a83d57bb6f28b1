import {useQuery} from '@tanstack/react-query';
import {useMember} from '../context/member.context';

/** The names and addresses of the loyalty programme and the review service. */
export const usePartners = () => useQuery(useMember().queries.partners);
