// On iOS the 64-bit types are `long long`, while size_t and ptrdiff_t are `long`. Code that mixes
// them in a template such as std::min compiles on Linux and Android only. These definitions replace
// glibc's, so that such code fails here too.
#define _BITS_STDINT_INTN_H 1
#define _BITS_STDINT_UINTN_H 1

typedef signed char int8_t;
typedef short int16_t;
typedef int int32_t;
typedef long long int64_t;
typedef unsigned char uint8_t;
typedef unsigned short uint16_t;
typedef unsigned int uint32_t;
typedef unsigned long long uint64_t;
