import { File } from 'expo-file-system';

/** Equal for two files of the same content. Null when the file cannot be read. */
export const checksumOf = async (uri: string) => new File(uri).md5;
