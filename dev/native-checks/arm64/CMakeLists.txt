# Compiles the portable engine without linking it, for checkArm64Engine.ts.
cmake_minimum_required(VERSION 3.18)
set(CMAKE_TRY_COMPILE_TARGET_TYPE STATIC_LIBRARY)
project(TonewellArm64Check C CXX)

include("${PROJECT_ROOT}/modules/audio-engine/engine.cmake")
if(NOT APPLE)
  target_compile_options(tonewell_engine PRIVATE -include "${CMAKE_CURRENT_LIST_DIR}/AppleIntegerTypes.h")
endif()
