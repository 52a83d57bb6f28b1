import {useQuery} from '@tanstack/react-query';
import type {Language} from '@tsumoreshi/core/book/starter-categories';
import {useSync} from '../context/sync.context';

export const useFaq = (language: Language) =>
  useQuery(useSync().queries.faq(language));
