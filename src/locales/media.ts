import type { Translation } from './translation';

export const en = {
  kind: { photo: 'Photo', video: 'Video', audio: 'Audio', signature: 'Signature' },
  open: 'Open {{name}}',
  takePhoto: 'Take photo',
  startRecording: 'Start recording',
  stopRecording: 'Stop and keep',
  withoutSound: 'Recording without sound: the microphone is not allowed.',
  captureFailed: 'That did not work. Try again, or save without it.',
  play: 'Play',
  pause: 'Pause',
  pending: 'To send',
  refused: 'Not sent',
  notUploaded: 'Not uploaded yet',
  unavailable: 'Not available',
  openSettings: 'Open settings',
  denied: {
    camera: {
      title: 'Camera access is off',
      message: 'Allow the camera in settings to add photos and videos. You can save without them.',
    },
    microphone: {
      title: 'Microphone access is off',
      message: 'Allow the microphone in settings to record sound. You can save without it.',
    },
  },
  errors: {
    media_too_large: 'This file is larger than 50 MB. Make a shorter recording.',
    media_too_long: 'This recording is too long. Video can last 2 minutes, and audio 5.',
    media_type_unsupported: 'The server does not accept this kind of file.',
    media_storage_unavailable:
      'The server has no room for files. This one stays on the device. Tell your administrator.',
  },
};

export const zh: Translation<typeof en> = {
  kind: { photo: '照片', video: '视频', audio: '录音', signature: '签名' },
  open: '打开{{name}}',
  takePhoto: '拍照',
  startRecording: '开始录制',
  stopRecording: '停止并保留',
  withoutSound: '未获得麦克风权限，将录制无声视频。',
  captureFailed: '采集失败。请重试，或不带附件保存。',
  play: '播放',
  pause: '暂停',
  pending: '待发送',
  refused: '未发送',
  notUploaded: '尚未上传',
  unavailable: '暂不可用',
  openSettings: '打开设置',
  denied: {
    camera: {
      title: '相机权限未开启',
      message: '请在设置中允许使用相机，以便添加照片和视频。不添加也可以保存。',
    },
    microphone: {
      title: '麦克风权限未开启',
      message: '请在设置中允许使用麦克风，以便录音。不录音也可以保存。',
    },
  },
  errors: {
    media_too_large: '文件超过 50 MB，请缩短录制时间。',
    media_too_long: '录制时间过长。视频最长 2 分钟，录音最长 5 分钟。',
    media_type_unsupported: '服务器不接受此类文件。',
    media_storage_unavailable: '服务器无法存储文件，文件仍保留在本设备。请联系管理员。',
  },
};
