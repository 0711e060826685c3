import {
  keepPreviousData,
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { type Services, useServices } from '../contexts/services';

/** Reads stored data, undefined until it is there, and again after every `useWrite`. */
export function useStored<Data>(
  queryKey: QueryKey,
  read: (services: Services) => Promise<Data>,
): Data | undefined {
  const services = useServices();
  return useQuery({ queryKey, queryFn: () => read(services), placeholderData: keepPreviousData }).data;
}

export function useWrite<Input = void>(
  write: (services: Services, input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(services, input),
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
