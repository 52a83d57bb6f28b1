import {useQuery} from '@tanstack/react-query';
import type {Language} from '@tsumoreshi/core/book/starter-categories';
import {useMember} from '../context/member.context';

export const useFaq = (language: Language) =>
  useQuery(useMember().queries.faq(language));
