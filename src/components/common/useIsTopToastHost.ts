import { useEffect, useState } from 'react';

import { clearLatestToast } from './toast';

/** The state setters of the mounted hosts, topmost last. */
let hosts: ((isTop: boolean) => void)[] = [];

function setHosts(newHosts: typeof hosts): void {
  hosts = newHosts;
  hosts.forEach((setIsTop, index) => setIsTop(index === hosts.length - 1));
  if (hosts.length === 0) clearLatestToast();
}

/** Whether the calling host mounted last. A modal covers the hosts beneath it. */
export function useIsTopToastHost(): boolean {
  const [isTop, setIsTop] = useState(false);
  useEffect(() => {
    setHosts([...hosts, setIsTop]);
    return () => setHosts(hosts.filter((host) => host !== setIsTop));
  }, []);
  return isTop;
}
