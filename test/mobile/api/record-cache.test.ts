import { createQueryClient, readAfresh } from "@staff-clock/mobile/api/record-cache.ts";
import { QueryObserver } from "@tanstack/react-query";

test("a refresh overtakes a first read that is still on its way", async () => {
  const queryClient = createQueryClient();
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue("new");
  const screen = new QueryObserver(queryClient, { queryKey: ["approvals"], queryFn });
  screen.subscribe(() => {});

  await readAfresh(queryClient);

  expect(screen.getCurrentResult().data).toBe("new");
});
