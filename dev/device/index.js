import { DevSettings } from 'react-native'
import { createDeviceServices } from '@/platform/createDeviceServices'
import { registerApp } from '@/registerApp'
import { FakeBilling } from '../fakes/FakeBilling'
import { FakeCloudStore } from '../fakes/FakeCloudStore'
import { createFakeControls, FAKE_CONTROL_OPTIONS } from '../fakes/fakeControls'

const services = createDeviceServices()
const controls = createFakeControls()
const cloudDirectory = `${services.fileSystem.cacheDirectory}/fake-cloud`
const environment = { ...services, controls, cloudDirectory }

// React Native's Dev Menu sets the fakes' behaviour.
for (const controlName of ['purchaseResult', 'storeOwnership', 'cloud']) {
  for (const value of FAKE_CONTROL_OPTIONS[controlName]) {
    DevSettings.addMenuItem(`${controlName}: ${value}`, () =>
      controls.setState({ [controlName]: value })
    )
  }
}

registerApp({
  ...services,
  billing: new FakeBilling(environment),
  cloudStore: new FakeCloudStore(environment),
})
