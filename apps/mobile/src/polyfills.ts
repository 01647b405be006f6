// Hermes has neither `crypto.getRandomValues` nor `TextDecoder`; the ciphers need both.
import 'react-native-get-random-values';
import '@bacons/text-decoder/install';
