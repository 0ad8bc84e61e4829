import { createDeviceServices } from './src/platform/createDeviceServices'
import { registerApp } from './src/registerApp'

registerApp(createDeviceServices())
