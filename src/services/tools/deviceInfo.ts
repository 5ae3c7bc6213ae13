export interface DeviceDetails {
  manufacturer: string;
  model: string;
  androidVersion: string;
  /** Empty when the manufacturer does not report it. */
  chipset: string;
  /** The preferred ABI, such as `arm64-v8a`. */
  architecture: string;
  coreCount: number;
  totalMemoryBytes: number;
}

/** RAM of the whole phone. */
export interface MemoryUsage {
  totalBytes: number;
  availableBytes: number;
}

export interface DeviceInfoService {
  getDetails: () => Promise<DeviceDetails>;
  getMemoryUsage: () => Promise<MemoryUsage>;
}
